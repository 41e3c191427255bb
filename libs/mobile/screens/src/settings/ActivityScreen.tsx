import { useCurrentTime, useErrorMessage, useFormatters, useTranslation } from '@liasse/core';
import { useActivity } from '@liasse/features';
import { CardList, IconTile, ListRow, ListState, Notice, Screen, Spinner } from '@liasse/ui';
import { useMemo, type ReactElement } from 'react';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useListState } from '../shared/QueryState';
import { useBackAction } from '../shared/useBackAction';
import { useRefetchOnPull } from '../shared/useRefresh';
import { getActivitySections, type ActivityRow } from './activityViewModel';

function renderRow({ icon, tone, title, subtitle, time }: ActivityRow): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      value={time}
    />
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getErrorMessage = useErrorMessage();
  const currentTime = useCurrentTime();
  const activity = useActivity();
  const sections = useMemo(
    () => getActivitySections(activity.data ?? [], currentTime, t, formatters),
    [activity.data, currentTime, t, formatters],
  );
  const listState = useListState(activity, {
    isEmpty: sections.length === 0,
    loading: { rowCount: 7 },
    empty: {
      icon: 'history',
      title: t('settings.activity.emptyTitle'),
      message: t('settings.activity.empty'),
    },
  });

  function loadNextPage(): void {
    if (activity.hasNextPage && !activity.isFetching) void activity.fetchNextPage();
  }

  function renderFooter(): ReactElement | undefined {
    if (activity.isFetchingNextPage) return <Spinner label={t('common.loading')} />;
    if (!activity.isFetchNextPageError) return undefined;
    const retry = { label: t('common.retry'), onPress: loadNextPage };
    return <Notice tone="error" message={getErrorMessage(activity.error)} action={retry} />;
  }

  return (
    <Screen
      scroll={false}
      back={useBackAction(t('settings.shortTitle'))}
      title={t('settings.activity.title')}
      subtitle={t('settings.activity.subtitle')}
      banner={<ConnectionStrip />}
    >
      <CardList
        sections={sections}
        getKey={(row) => row.id}
        renderItem={renderRow}
        empty={<ListState {...listState} />}
        footer={renderFooter()}
        {...useRefetchOnPull(activity.refetch)}
        onEndReached={activity.isFetchNextPageError ? undefined : loadNextPage}
      />
    </Screen>
  );
}
