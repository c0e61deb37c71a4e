import axios from 'axios';
import { useState } from 'react';

import { useAdapters } from '@/adapters';
import { formatIdentifier } from '@/domain/identifiers';
import { sendCode, signInWithCode } from '@/state/authentication';
import { Avatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { showError } from '@/ui/feedback';
import { OptionSheet } from '@/ui/OptionSheet';
import { useSheet } from '@/ui/useSheet';

interface TestLogin {
  identifier: string;
  name: string;
  description: string;
}

/** Signs a seeded account in with a real code, which it reads from the development server. */
export function TestLoginPicker() {
  const adapters = useAdapters();
  const sheet = useSheet();
  const [logins, setLogins] = useState<TestLogin[]>([]);

  const openPicker = async () => {
    setLogins((await axios.get<TestLogin[]>(`${adapters.apiUrl}/dev/logins`)).data);
    sheet.open();
  };
  const signInAs = async (identifier: string) => {
    await sendCode(identifier);
    const response = await axios.get<{ code: string }>(`${adapters.apiUrl}/dev/codes/${identifier}`);
    await signInWithCode(adapters, identifier, response.data.code);
  };
  const options = logins.map(({ identifier, name, description }) => ({
    value: identifier,
    label: name || formatIdentifier(identifier),
    description,
    leading: <Avatar name={name} />,
  }));

  return (
    <>
      <Chip label="Test logins" onPress={() => void openPicker().catch(showError)} />
      <OptionSheet
        sheet={sheet}
        title="Test logins"
        options={options}
        value={null}
        onChange={(identifier) => sheet.closeThen(() => signInAs(identifier).catch(showError))}
      />
    </>
  );
}
