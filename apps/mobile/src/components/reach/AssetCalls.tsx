import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { usePaged } from '../../hooks/usePaged';
import { createAssetCallsSource } from '../../services/reach/call-history.api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { formatCallTime } from './format-call-time';

const CALLS_PER_PAGE = 5;

/** The completed calls about an asset, with their outcome notes. Renders nothing when there are none. */
export function AssetCalls({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const member = useMember();
  const { data: calls = [], loadMore } = usePaged(
    (limit) => createAssetCallsSource(member.orgId, assetId, limit),
    CALLS_PER_PAGE,
  );
  if (calls.length === 0) return null;
  return (
    <Card testID="asset-calls" title={t('common.tabs.calls')}>
      {calls.map((call) => (
        <ListRow
          key={call.id}
          icon="video-outline"
          title={call.joinedIds.map((id) => call.names[id]).join(t('reach.listSeparator'))}
          detail={[formatCallTime(call, formatters), call.outcome].filter(Boolean).join('\n')}
          onPress={() => navigation.navigate('CallSummary', { callId: call.id })}
        />
      ))}
      {loadMore && <Button variant="text" label={t('reach.history.showMore')} onPress={loadMore} />}
    </Card>
  );
}
