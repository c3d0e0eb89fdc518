import { joinLabels } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetMessage } from '../../components/hands-free/HeadsetMessage';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { BackCommand } from '../../components/hands-free/NavigationCommands';
import { SelectableList } from '../../components/hands-free/SelectableList';
import { useConnection } from '../../hooks/offline/useConnection';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useCallSubject } from '../../hooks/reach/useCallSubject';
import { useContacts } from '../../hooks/reach/useContacts';
import { useDialer, type Dialer, type DialTarget } from '../../hooks/reach/useDialer';
import { useAction } from '../../hooks/useAction';
import { useParams } from '../../navigation/useParams';

const PRESENCE_TONES = { online: 'success', busy: 'warning', offline: 'neutral' } as const;

function CallRequestPanel({ dialer, target }: { dialer: Dialer; target: DialTarget }): ReactNode {
  const { t } = useTranslation();
  const { requestCall } = useCallActions();
  const sendRequest = useAction(async () => {
    await requestCall(target.user.id, target.subject);
    dialer.clearRequestTarget();
  });
  const commands = (
    <>
      <CommandButton label={t('handsFree.commands.cancel')} onPress={dialer.clearRequestTarget} />
      <CommandButton label={t('handsFree.commands.ringAnyway')} onPress={() => dialer.ring.run(target)} />
      <CommandButton
        label={t('handsFree.commands.sendRequest')}
        disabled={sendRequest.busy}
        onPress={sendRequest.run}
      />
    </>
  );
  return (
    <HeadsetScreen title={t('reach.contacts.title')} commands={commands}>
      <HeadsetMessage
        icon="email-outline"
        title={t(target.presence === 'busy' ? 'reach.request.busyTitle' : 'reach.request.offlineTitle', {
          name: target.user.name,
        })}
        message={t('reach.request.explanation')}
      />
    </HeadsetScreen>
  );
}

export function HeadsetContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const { subject, assetType, loading } = useCallSubject(useParams<'Contacts'>());
  const contacts = useContacts({ assetType });
  const dialer = useDialer();
  const { placeCall } = useCallActions();
  const ringFirstAvailable = useAction(() => placeCall({ callees: contacts.availableExperts, subject }));
  if (dialer.requestTarget) return <CallRequestPanel dialer={dialer} target={dialer.requestTarget} />;

  function renderContacts(): ReactNode {
    if (!online) return <HeadsetMessage icon="cloud-off-outline" title={t('reach.contacts.offline')} />;
    if (loading || !contacts.data) return <HeadsetContent live={{ ...contacts, data: undefined }} />;
    if (contacts.data.length === 0) {
      return (
        <HeadsetMessage
          icon="account-search-outline"
          title={t('reach.contacts.emptyTitle')}
          message={t('handsFree.call.noExperts')}
        />
      );
    }
    const items = contacts.data.map(({ id, user, presence }) => ({
      id,
      title: user.name,
      detail: joinLabels(t(`reach.presence.${presence}`), user.skills.join(t('reach.listSeparator'))),
      detailTone: PRESENCE_TONES[presence],
      onSelect: () => dialer.dial.run({ user, presence, subject }),
    }));
    return <SelectableList items={items} onEndReached={contacts.loadMore} />;
  }

  const commands = (
    <>
      <BackCommand />
      <CommandButton
        label={t('handsFree.commands.firstAvailable')}
        disabled={!online || loading || contacts.availableExperts.length === 0}
        onPress={ringFirstAvailable.run}
      />
    </>
  );
  return (
    <HeadsetScreen testID="headset-contacts" title={t('reach.contacts.title')} commands={commands}>
      {renderContacts()}
    </HeadsetScreen>
  );
}
