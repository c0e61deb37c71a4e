import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import type { ArticleSourceOutput } from '@/generated';
import { i18n } from '@/i18n';
import { useSaveArticle } from '@/state/articles';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { buildOptionalTextSchema, buildTextSchema, convertEmptyToNull } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';
import { MarkdownView } from '@/ui/MarkdownView';

import { CATEGORIES } from './categories';

const MAX_BODY_LENGTH = 20_000;
const BODY_LINE_COUNT = 10;
const FIELD_NAMES = {
  russian: { title: 'title', body: 'bodyMarkdown' },
  english: { title: 'englishTitle', body: 'englishBodyMarkdown' },
} as const;

const translationError = { error: () => i18n.t('knowledge.editor.translationIncomplete') };
const articleSchema = z
  .object({
    category: z.enum(CATEGORIES, { error: () => i18n.t('common.validation.choiceRequired') }),
    title: buildTextSchema(),
    bodyMarkdown: buildTextSchema(MAX_BODY_LENGTH),
    englishTitle: buildOptionalTextSchema().transform(convertEmptyToNull),
    englishBodyMarkdown: buildOptionalTextSchema(MAX_BODY_LENGTH).transform(convertEmptyToNull),
  })
  .refine((values) => values.englishTitle || !values.englishBodyMarkdown, {
    path: ['englishTitle'],
    ...translationError,
  })
  .refine((values) => values.englishBodyMarkdown || !values.englishTitle, {
    path: ['englishBodyMarkdown'],
    ...translationError,
  });

type ArticleInput = z.input<typeof articleSchema>;
type ArticleOutput = z.output<typeof articleSchema>;
type ArticleFormState = UseFormReturn<ArticleInput, unknown, ArticleOutput>;

export function ArticleForm({ articleId, source }: { articleId?: string; source?: ArticleSourceOutput }) {
  const { t } = useTranslation();
  const { mutateAsync: saveArticle } = useSaveArticle(articleId);
  const form = useForm<ArticleInput, unknown, ArticleOutput>({
    resolver: zodResolver(articleSchema),
    defaultValues: {
      category: source?.category,
      title: source?.title ?? '',
      bodyMarkdown: source?.bodyMarkdown ?? '',
      englishTitle: source?.englishTitle ?? '',
      englishBodyMarkdown: source?.englishBodyMarkdown ?? '',
    },
  });

  return (
    <FormScreen
      title={t(articleId ? 'knowledge.editor.editTitle' : 'knowledge.editor.newTitle')}
      subtitle={t('knowledge.editor.audience')}
      form={form}
      submitLabel={t(articleId ? 'common.save' : 'knowledge.editor.publish')}
      onSubmit={async (values) => {
        await saveArticle(values);
        showSuccess(t('knowledge.editor.saved'));
        goBack();
      }}
    >
      <Card>
        <ChoiceField
          form={form}
          name="category"
          label={t('knowledge.editor.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`knowledge.categories.${value}`) }))}
        />
      </Card>
      <LanguageCard form={form} language="russian" />
      <LanguageCard form={form} language="english" />
    </FormScreen>
  );
}

function LanguageCard({ form, language }: { form: ArticleFormState; language: keyof typeof FIELD_NAMES }) {
  const { t } = useTranslation();
  const [hasPreview, setHasPreview] = useState(false);
  const names = FIELD_NAMES[language];
  const markdown = useWatch({ control: form.control, name: names.body });
  return (
    <Card title={t(`knowledge.editor.${language}.section`)}>
      <TextField form={form} name={names.title} nextName={names.body} label={t(`knowledge.editor.${language}.title`)} />
      <TextField
        form={form}
        name={names.body}
        label={t(`knowledge.editor.${language}.body`)}
        hint={t(`knowledge.editor.${language}.hint`)}
        multiline
        numberOfLines={BODY_LINE_COUNT}
      />
      <Button
        variant="secondary"
        label={t(hasPreview ? 'knowledge.editor.hidePreview' : 'knowledge.editor.showPreview')}
        disabled={markdown === ''}
        onPress={() => setHasPreview(!hasPreview)}
      />
      {hasPreview && <MarkdownView markdown={markdown} />}
    </Card>
  );
}
