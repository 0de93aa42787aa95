import { Banner } from '../../../components/feedback/Banner';
import { useToday } from '../../../core/device/useToday';
import { joinParts } from '../../../core/format/text';
import type { AccountOverview } from '../../../features/accounts/domain/accountOverview';
import { describeCardExpiry, getCardValidity } from '../../../features/accounts/domain/cardExpiry';

interface ExpiryBannerProps {
  overview: AccountOverview;
  showsOwner?: boolean;
}

/** Renders nothing unless the card has expired or is about to. */
export function ExpiryBanner({ overview: { account, data }, showsOwner }: ExpiryBannerProps) {
  const today = useToday();
  const profile = data.profile?.value;
  if (profile === undefined || getCardValidity(profile, today) === 'valid') {
    return null;
  }
  const isExpired = getCardValidity(profile, today) === 'expired';
  const message = joinParts(
    [describeCardExpiry(profile, today), 'Bitte lassen Sie ihn in der Bibliothek verlängern.'],
    '. ',
  );
  return (
    <Banner
      tone={isExpired ? 'error' : 'warning'}
      icon="card"
      title={isExpired ? 'Ausweis abgelaufen' : 'Ausweis läuft bald ab'}
      message={joinParts([showsOwner && account.displayName, message], ': ')}
    />
  );
}
