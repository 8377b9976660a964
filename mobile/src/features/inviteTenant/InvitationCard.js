import { SHARE_LINK, shareLink } from '../../shared/files/shareLink';
import { formatDate } from '../../shared/format';
import { Button, Card, DetailHeader, Notice, showToast, Text } from '../../shared/ui';

export function InvitationCard({ tenant, invitation: { email, link, expiresAt } }) {
  async function share() {
    try {
      await shareLink(link);
      if (SHARE_LINK.done) showToast(SHARE_LINK.done);
    } catch {
      showToast('That did not work. Select the link and copy it.', { tone: 'danger' });
    }
  }
  return (
    <>
      <Card>
        <DetailHeader icon="link" tone="good" title={tenant.name} subtitle={email} />
        <Text variant="secondary" selectable testID="invitation-link">
          {link}
        </Text>
        <Button label={SHARE_LINK.label} icon={SHARE_LINK.icon} onPress={share} />
      </Card>
      <Notice
        message={`It works once, until ${formatDate(expiresAt)}. Send it only to them: whoever opens it is signed in as this tenant.`}
      />
    </>
  );
}
