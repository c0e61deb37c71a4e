import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/common/Screen';
import type { ArticleResponse } from '@/generated';
import { useDeleteArticle } from '@/state/articles';
import { useProfile } from '@/state/profile';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { HeaderButton } from '@/ui/Header';
import { useSheet } from '@/ui/useSheet';

export function useCanEditArticles(): boolean {
  return useProfile().staffRole === 'manager';
}

export function NewArticleButton() {
  const { t } = useTranslation();
  if (!useCanEditArticles()) return null;
  return (
    <HeaderButton icon="add" label={t('knowledge.editor.newTitle')} onPress={() => router.push('/articles/new')} />
  );
}

export function ArticleActions({ article }: { article: ArticleResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deletion = useDeleteArticle();
  if (!useCanEditArticles()) return null;
  return (
    <>
      <HeaderButton icon="delete" label={t('knowledge.deletion.action')} onPress={sheet.open} />
      <HeaderButton
        icon="edit"
        label={t('knowledge.editor.editTitle')}
        onPress={() => router.push(`/articles/${article.id}/edit`)}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('knowledge.deletion.title')}
        subtitle={t('knowledge.deletion.message', { title: article.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deletion.mutate(article.id, { onSuccess: goBack })}
      />
    </>
  );
}
