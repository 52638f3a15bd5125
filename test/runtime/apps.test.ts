import { OWN_PACKAGE } from '@/config/identity';
import { HOME, LOUD, QUIET, setUp } from './harness';

test('a rule applies 300 ms after its app opens, and no sooner', () => {
    const user = setUp();
    user.openApp(LOUD);
    user.advance(299);
    expect(user.steps().media).toBe(5);
    user.advance(1);
    expect(user.steps().media).toBe(14);
});

test('passing through an app writes nothing', () => {
    const user = setUp();
    user.openApp(LOUD);
    user.advance(200);
    user.open(HOME);
    expect(user.writes).toEqual([]);
});

test.each(['keyboard', 'shade'])('the %s is no app change', (kind) => {
    const user = setUp();
    user.open(LOUD);
    user.set('media', 60);
    user.openSystemWindow(kind);
    user.advance(1000);
    user.open(LOUD);
    expect(user.steps().media).toBe(9);
});

test('our overlay is no app change, but our own screens are', () => {
    const user = setUp();
    user.open(LOUD);
    user.inApp(({ stores }) => stores.panel.setState({ open: true }));
    user.advance(1000);
    expect(user.steps().media).toBe(14);
    user.open(OWN_PACKAGE);
    expect(user.steps().media).toBe(5);
});

test('losing accessibility access is leaving, and rules work again once it is back', () => {
    const user = setUp();
    user.open(LOUD);
    user.setAccess('accessibility', false);
    expect(user.steps().media).toBe(5);
    user.open(QUIET);
    expect(user.steps().media).toBe(5);
    user.setAccess('accessibility', true);
    user.open(LOUD);
    expect(user.steps().media).toBe(14);
});

test('rules rest while the service is off', () => {
    const user = setUp({ settings: { serviceEnabled: false } });
    user.open(LOUD);
    expect(user.steps().media).toBe(5);
    user.pressTile();
    expect(user.steps().media).toBe(14);
});
