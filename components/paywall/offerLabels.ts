import type { Offer } from '@/services/interfaces/billing';

const WEEKS_PER_YEAR = 52;

function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
}

export function describeOffer({ planId, price, currency, trialDays }: Offer) {
  const isYearly = planId === 'yearly';
  const charge = formatPrice(price, currency);
  const period = isYearly ? 'year' : 'week';
  const hasTrial = trialDays > 0;
  return {
    title: isYearly ? 'Yearly' : 'Weekly',
    price: `${charge} a ${period}`,
    comparison: isYearly
      ? `About ${formatPrice(price / WEEKS_PER_YEAR, currency)} a week`
      : `Adds up to ${formatPrice(price * WEEKS_PER_YEAR, currency)} over a year`,
    trial: hasTrial ? `${trialDays} days free` : null,
    action: hasTrial ? 'Start free trial' : `Subscribe for ${charge}`,
    charges: hasTrial
      ? `Nothing today. After ${trialDays} days you’re charged ${charge}, then again every ${period}.`
      : `You’re charged ${charge} today, then again every ${period}.`,
    cancellation: hasTrial
      ? 'To pay nothing, cancel in your app store at least a day before the trial ends. Smidge won’t remind you.'
      : 'It renews until you cancel in your app store, which you can do at any time.',
  };
}
