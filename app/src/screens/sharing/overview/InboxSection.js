import { Section } from '../../../components/Section.js';
import { useShareOwners } from '../../../hooks/useShares.js';
import { t } from '../../../i18n/index.js';
import { CappedList } from './CappedList.js';
import { InviteCard } from './InviteCard.js';

export function InboxSection() {
  const owners = useShareOwners('pending');
  if (owners.length === 0) return null;

  return (
    <Section title={t('sharing.inbox.title')}>
      <CappedList
        items={owners.toReversed()}
        initialCount={3}
        renderItem={(owner) => <InviteCard key={owner.id} owner={owner} />}
      />
    </Section>
  );
}
