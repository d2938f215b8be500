import { useTranslation } from 'react-i18next';
import LANGUAGES from '../../constants/languages.json';
import { WEIGHT_UNITS } from '../../constants/nutrition';
import { COLOR_SCHEMES } from '../../constants/settings';
import { useProfile, useSettings } from '../../context/StoreContext';
import { useSaveProfile } from '../../hooks/useProfileEditing';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** Returns the single-choice settings, each `{ name, icon, title, options, value, onChange }`. */
export function usePreferences() {
  const { t } = useTranslation();
  const profile = useProfile();
  const settings = useSettings();
  const saveProfile = useSaveProfile();
  const updateSettings = useUpdateSettings();

  return [
    {
      name: 'unit',
      icon: 'scale',
      title: t('settings.units'),
      options: WEIGHT_UNITS.map((value) => ({ value, label: t(`settings.unitNames.${value}`) })),
      value: profile.unit,
      onChange: (unit) => saveProfile({ ...profile, unit }),
    },
    {
      name: 'language',
      icon: 'language',
      title: t('settings.language'),
      options: [
        { value: null, label: t('settings.phoneLanguage') },
        ...Object.entries(LANGUAGES).map(([value, { nativeName }]) => ({
          value,
          label: nativeName,
        })),
      ],
      value: settings.language,
      onChange: (language) => updateSettings({ language }),
    },
    {
      name: 'colorScheme',
      icon: 'contrast',
      title: t('settings.appearance'),
      options: COLOR_SCHEMES.map((value) => ({
        value,
        label: t(`settings.colorSchemes.${value}`),
      })),
      value: settings.colorScheme,
      onChange: (colorScheme) => updateSettings({ colorScheme }),
    },
  ];
}
