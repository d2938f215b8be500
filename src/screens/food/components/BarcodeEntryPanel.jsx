import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BottomPanel from '../../../components/ui/BottomPanel';
import Button from '../../../components/ui/Button';
import FormField from '../../../components/ui/FormField';
import { parseTypedBarcode } from '../../../domain/barcode';

export default function BarcodeEntryPanel({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { barcode: '' } });
  const handleLookUp = form.handleSubmit(({ barcode }) => onSubmit(parseTypedBarcode(barcode)));

  return (
    <FormProvider {...form}>
      <BottomPanel
        title={t('scan.typeCode')}
        onClose={onClose}
        footer={<Button label={t('scan.lookUp')} onPress={handleLookUp} />}
      >
        <FormField
          name="barcode"
          validate={(text) => parseTypedBarcode(text) !== null || t('validation.barcode')}
          label={t('scan.barcodeLabel')}
          isLabelHidden
          autoFocus
          inputMode="numeric"
        />
      </BottomPanel>
    </FormProvider>
  );
}
