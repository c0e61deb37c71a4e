import { useTranslation } from 'react-i18next';

import { formatIdentifier, getContactName } from '@/domain/identifiers';
import type { UserContact } from '@/generated';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { callPhone, composeEmail } from '@/ui/systemActions';
import type { SheetController } from '@/ui/useSheet';

interface ContactSheetProps {
  sheet: SheetController;
  user: UserContact;
  subtitle: string;
  actions?: (SheetAction | false)[];
}

/** A person's phone number and e-mail address, followed by `actions`. */
export function ContactSheet({ user, actions = [], ...sheetProps }: ContactSheetProps) {
  const { t } = useTranslation();
  const { phone, email } = user;
  return (
    <ActionSheet
      {...sheetProps}
      title={getContactName(user)}
      actions={[
        phone !== null && {
          icon: 'phone',
          title: formatIdentifier(phone),
          subtitle: t('members.call'),
          onPress: () => callPhone(phone),
        },
        email !== null && {
          icon: 'mail',
          title: email,
          subtitle: t('members.write'),
          onPress: () => composeEmail(email),
        },
        ...actions,
      ]}
    />
  );
}
