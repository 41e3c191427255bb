import type { TemplateCode } from '@liasse/api-client';
import { useFormatters, usePlatform, useTranslation } from '@liasse/core';
import { useProcedureTemplates } from '@liasse/features';
import { Card, Icon, ListRow, Section, Text } from '@liasse/ui';
import type { ReactElement } from 'react';

export function SourcesSection({
  templateCode,
}: {
  templateCode: TemplateCode;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { links } = usePlatform();
  const template = useProcedureTemplates().data?.find(({ code }) => code === templateCode);
  if (!template?.sources.length) return null;

  return (
    <>
      <Section title={t('procedures.checklist.sources')}>
        <Card>
          {template.sources.map(({ reference, url }) => (
            <ListRow
              key={url}
              title={reference}
              trailing={<Icon name="external-link" size={18} color="textMuted" />}
              onPress={() => void links.openUrl(url)}
            />
          ))}
        </Card>
      </Section>
      <Text variant="caption" color="textMuted">
        {t('procedures.checklist.checkedOn', { date: formatDate(template.checkedAt, 'long') })}
      </Text>
    </>
  );
}
