import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import DiscardDialog from './DiscardDialog';
import ScreenHeader from './ScreenHeader';
import ScrollScreen from './ScrollScreen';

/**
 * A form with a Save button. `onSubmit` receives its valid values; `guard` is from useDiscardGuard.
 */
export default function FormScreen({ title, isModal, form, guard, onSubmit, children }) {
  const { t } = useTranslation();

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={<ScreenHeader title={title} isModal={isModal} />}
        footer={<Button label={t('common.save')} onPress={form.handleSubmit(onSubmit)} />}
      >
        {children}
      </ScrollScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}
