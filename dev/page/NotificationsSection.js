import { buildReportLink } from '@daymark/common/links';
import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { TextField } from '@daymark/mobile/src/components/TextField.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { getStoredState } from 'redux-persist';
import { PanelButton, PanelSection, PanelSwitch } from './panelComponents.js';
import { useObservable } from './useObservable.js';

/** Resolves to the workspace that the app's user last had open, or to undefined before a sign-in. */
async function readCurrentWorkspaceId() {
  const [account, preferences] = await Promise.all(
    ['account', 'preferences'].map((key) => getStoredState({ key, storage: AsyncStorage })),
  );
  return preferences?.workspaceIdsByUserId[account?.user?.id] ?? account?.workspaces[0]?.id;
}

async function requestHighReport() {
  const response = await fetch('/dev/reports', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ workspaceId: await readCurrentWorkspaceId() }),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

export function NotificationsSection({ controls: { links, push } }) {
  const { isDenied } = useObservable(push.state);
  const isSubscribed = useObservable(push.schedulerState).task !== null;
  const lastOpenedUrl = useObservable(links.state).openedUrls.at(-1);
  const [link, setLink] = useState('');
  const [status, setStatus] = useState('');

  /** Resolves to the link of the published report, or to null. */
  async function publishReport() {
    setStatus('Generating the report…');
    try {
      const reportLink = buildReportLink(await requestHighReport());
      setLink(reportLink);
      setStatus(isSubscribed ? 'Published. Tap the notification.' : 'Published. This phone has notifications off.');
      return reportLink;
    } catch (error) {
      setStatus(`Not published: ${error.message}`);
      return null;
    }
  }

  async function openLink() {
    const url = link.trim() || (await publishReport());
    if (url) links.openLink(url);
  }

  return (
    <PanelSection title="Notifications and links">
      <PanelButton
        isPrimary
        label="Publish a high-importance report"
        description={
          isSubscribed
            ? 'A notification arrives on the phone.'
            : 'To be notified, first turn on Notifications in Account.'
        }
        onPress={publishReport}
      />
      {status ? <AppText variant="footnote">{status}</AppText> : null}
      <TextField
        isLabelHidden
        label="Link to open"
        placeholder="A report link or a platform page"
        value={link}
        onChangeText={setLink}
        onSubmitEditing={openLink}
      />
      <PanelButton label={link.trim() ? 'Open this link' : 'Open a link to a new report'} onPress={openLink} />
      <PanelSwitch label="Deny permission to notify" value={isDenied} onValueChange={push.setPermissionDenied} />
      {lastOpenedUrl ? <AppText variant="footnote">Opened outside the app: {lastOpenedUrl}</AppText> : null}
    </PanelSection>
  );
}
