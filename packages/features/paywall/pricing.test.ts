import { calculateSavingsPercent } from './pricing';

it('rounds savings of 40.9% down to 40%', () => {
  const monthlyOffer = { planId: 'mossbit_pro_monthly', price: 5500 };
  const annualOffer = { planId: 'mossbit_pro_annual', price: 39_000 };

  expect(calculateSavingsPercent(annualOffer, [monthlyOffer, annualOffer])).toBe(40);
});
