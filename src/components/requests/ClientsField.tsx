import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import type { CompanyReference } from '@/generated';
import { useCompanies } from '@/state/companies';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { PickerBox } from '@/ui/form/PickerBox';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { useSheet } from '@/ui/useSheet';

import type { RequestInput, RequestOutput } from './requestSchema';

const MAX_NAMED_CLIENT_COUNT = 3;

export function ClientsField({ form }: { form: UseFormReturn<RequestInput, unknown, RequestOutput> }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'companies' });
  const sheet = useSheet();
  const label = t('requests.form.clients');
  const count = value.length;
  const countText = t('requests.form.clientCount', { count });
  const text = count > MAX_NAMED_CLIENT_COUNT ? countText : value.map(({ name }) => name).join(', ');
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      <PickerBox label={label} text={text || undefined} icon="expand" hasError={fieldState.invalid} sheet={sheet} />
      <Sheet sheet={sheet} title={label} subtitle={countText}>
        <ClientChecklist selected={value} onChange={onChange} />
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </FieldFrame>
  );
}

interface ClientChecklistProps {
  selected: CompanyReference[];
  onChange: (companies: CompanyReference[]) => void;
}

function ClientChecklist({ selected, onChange }: ClientChecklistProps) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const query = useCompanies({ state: 'active', query: searchQuery || undefined });

  const buildCheckboxProps = (companies: CompanyReference[]) => {
    const others = selected.filter(({ id }) => !companies.some((company) => company.id === id));
    const isChecked = others.length + companies.length === selected.length;
    return {
      isChecked,
      onPress: () => onChange(isChecked ? others : [...others, ...companies]),
    };
  };

  return (
    <>
      <SearchField placeholder={t('staff.clients.search')} onSearch={setSearchQuery} />
      <QueryView query={query}>
        {(companies) => (
          <View>
            {companies.length === 0 && <Row icon="search" title={t('common.noResults')} />}
            {companies.length > 1 && (
              <CheckboxRow
                title={t(query.hasNextPage ? 'requests.form.allShown' : 'requests.form.all')}
                {...buildCheckboxProps(companies)}
              />
            )}
            {companies.map((company) => (
              <CheckboxRow
                key={company.id}
                title={company.name}
                leading={<Avatar name={company.name} size={36} />}
                {...buildCheckboxProps([company])}
              />
            ))}
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </View>
        )}
      </QueryView>
    </>
  );
}
