import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, selectOption } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

const SUBSCRIPTION = {
  isPro: true,
  planId: 'mossbit_pro_monthly',
  platform: 'ios',
  expiresAt: '2027-02-08T12:00:00Z',
  willRenew: true,
};

function renderPaywall(options?) {
  return renderScreen('Paywall', createTestContext(options));
}

function renderSubscription(overrides?) {
  return renderPaywall({
    user: { isPro: true },
    handlers: { 'GET /subscription': () => ({ ...SUBSCRIPTION, ...overrides }) },
  });
}

async function findSlimeLayer(spriteName) {
  const slime = within(await screen.findByTestId('animated-slime'));
  return slime.getByTestId(spriteName, { includeHiddenElements: true });
}

async function purchaseDuringOutage() {
  const context = renderPaywall();
  context.server.failRoute('POST /subscription', 503, 'store_unavailable');
  await pressButton('Subscribe to Pro');
  await screen.findByText(/^Your purchase is safe/);
  context.server.restoreRoute('POST /subscription');
  return context;
}

describe('offers', () => {
  it('preselects the annual plan and shows its savings and terms', async () => {
    renderPaywall();

    const annualPlan = await screen.findByRole('radio', { checked: true });

    expect(annualPlan).toHaveTextContent(/Annual.*\$29\.99.*\$2\.50 a month.*Save 37%/);
    expect(screen.getByText('$29.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  it('offers no purchase while the prices load', async () => {
    renderPaywall({ scenario: 'loading' });

    expect(await screen.findByRole('button', { name: 'Loading prices' })).toBeDisabled();
  });

  it('loads the prices again after a failure', async () => {
    const context = createTestContext();
    context.server.failRoute('GET /health');
    renderScreen('Paywall', context);
    await screen.findByText(/^The store’s prices didn’t load/);
    context.server.restoreRoute('GET /health');

    await pressButton('Try again');

    expect(await screen.findByText('$29.99')).toBeOnTheScreen();
  });

  it('previews a Pro item on the slime without equipping it', async () => {
    const { server } = renderPaywall();

    await pressButton(/^Preview Pirate/);

    expect(await findSlimeLayer(/hat_pirate/)).toBeOnTheScreen();
    expect(server.getRequestBodies('PATCH /items/{itemId}')).toEqual([]);
  });
});

describe('opened from a lock', () => {
  it('leads with the locked benefit', async () => {
    renderScreen('Paywall', createTestContext(), { benefit: 'history' });

    expect(await screen.findByRole('heading', { name: 'Look back on every day' })).toBeVisible();
  });

  it('shows the locked item on the slime', async () => {
    renderScreen('Paywall', createTestContext(), { benefit: 'items', itemId: 'hat_pirate' });

    expect(await findSlimeLayer(/hat_pirate/)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('grants Pro on the selected plan and finishes the purchase', async () => {
    const { services } = renderPaywall();
    await selectOption(/Monthly/);

    await pressButton('Subscribe to Pro');

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(services.billing.finishedTokens.size).toBe(1);
  });

  it.each([
    ['cancel', /^Purchase canceled/],
    ['fail', /^The store couldn’t complete that/],
    ['defer', /^Your payment is waiting for approval/],
  ])('grants nothing and says why when the store’s behavior is %s', async (behavior, expected) => {
    const { server, services } = renderPaywall();
    services.billing.setPurchaseBehavior(behavior);

    await pressButton('Subscribe to Pro');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /subscription')).toEqual([]);
  });

  it('grants Pro once a pending payment is approved', async () => {
    const { services } = renderPaywall();
    services.billing.setPurchaseBehavior('defer');
    await pressButton('Subscribe to Pro');
    await screen.findByText(/^Your payment is waiting/);

    await act(() => services.billing.approvePendingPurchase());

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });
});

describe('an unverified purchase', () => {
  it('stays unfinished in the store', async () => {
    const { services } = await purchaseDuringOutage();

    expect(services.billing.finishedTokens.size).toBe(0);
  });

  it('is checked again without a second charge', async () => {
    const { server } = await purchaseDuringOutage();

    await pressButton('Check again');

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /dev/purchases')).toHaveLength(1);
  });

  it('reaches the server on return to the app', async () => {
    await purchaseDuringOutage();

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('reaches the server on start', async () => {
    const context = createTestContext();
    await context.services.billing.createPurchase(
      'mossbit_pro_annual',
      context.server.state.user.id,
    );

    renderScreen('Privacy', context);

    await waitFor(() => expect(context.server.state.user.isPro).toBe(true));
  });
});

describe('restore', () => {
  async function renderWithStorePurchase() {
    const { server, services } = renderPaywall();
    await screen.findByText('$29.99');
    await services.billing.createPurchase('mossbit_pro_annual', server.state.user.id);
    return server;
  }

  it('grants Pro from the store account’s subscription', async () => {
    await renderWithStorePurchase();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Annual plan')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    renderPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/has no subscription to restore/)).toBeOnTheScreen();
  });

  it('reports a dismissed password prompt as a cancellation', async () => {
    const { services } = renderPaywall();
    services.billing.setPurchaseBehavior('cancel');

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^Restore canceled/)).toBeOnTheScreen();
  });

  it('says when another account owns the purchase', async () => {
    const server = await renderWithStorePurchase();
    server.failRoute('POST /subscription', 409, 'purchase_claimed');

    await pressButton('Restore purchase');

    expect(await screen.findByText(/belongs to another Mossbit account/)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  it.each([
    [true, 'Renews on February 8, 2027'],
    [false, 'Ends on February 8, 2027'],
  ])('with willRenew %s reads "%s"', async (willRenew, expected) => {
    renderSubscription({ willRenew, expiresAt: new Date(2027, 1, 8, 12).toISOString() });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('manages the subscription in the store', async () => {
    const { services } = renderSubscription();

    await pressButton('Manage subscription');

    expect(services.billing.settingsOpenCount).toBe(1);
  });

  it('is referred to the other store that sold the subscription', async () => {
    renderSubscription({ platform: 'android' });

    expect(await screen.findByText(/^You subscribed in another app store/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });
});
