import { useTranslation } from 'react-i18next';

import type { Language } from '@/generated';
import { setLanguagePreference, useLanguageStore } from '@/state/language';
import { showError } from '@/ui/feedback';
import { OptionSheet } from '@/ui/OptionSheet';
import type { SheetController } from '@/ui/useSheet';

/** Each name is in its own language, so it is readable whatever the app shows now. */
export const LANGUAGE_NAMES: Record<Language, string> = { ru: 'Русский', en: 'English' };

export function LanguageSheet({ sheet }: { sheet: SheetController }) {
  const { t } = useTranslation();
  const preference = useLanguageStore((state) => state.preference);
  return (
    <OptionSheet<Language | null>
      sheet={sheet}
      title={t('profile.language')}
      options={[
        { value: null, label: t('profile.deviceLanguage') },
        { value: 'ru', label: LANGUAGE_NAMES.ru },
        { value: 'en', label: LANGUAGE_NAMES.en },
      ]}
      value={preference}
      onChange={(language) => void setLanguagePreference(language).catch(showError)}
    />
  );
}
