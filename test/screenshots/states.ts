import { DEMO_SPOTS } from '~/dev/demo/riders';

const spotPath = `/spot/${DEMO_SPOTS.valdevaqueros}`;
const sessionPath = '/session/demo-moderator-session-0';

/** Every screen with demo data, as [name, path, text that marks it as loaded]. */
export const DEMO_SCREENS = [
  ['map', '/map', 'Rig your|You need'],
  ['spot-guide', spotPath, 'Median'],
  ['spot-riders', `${spotPath}?tab=riders`, 'Demo rider A'],
  ['spot-forecast', `${spotPath}?tab=forecast`, 'Pack list'],
  ['spot-chat', `${spotPath}?tab=chat`, 'Gusty inside'],
  ['spot-plans', `${spotPath}?tab=plans`, 'going'],
  ['spot-leaderboard', `${spotPath}?tab=leaderboard`, 'Demo rider'],
  ['feed', '/feed', 'Recent sessions'],
  ['quiver', '/quiver', 'best'],
  ['gear-editor', '/gear', 'Brand and model'],
  ['go-live', `/go-live?spotId=${DEMO_SPOTS.valdevaqueros}`, 'Rig call for'],
  ['sessions', '/sessions', 'Simulated track'],
  ['session', sessionPath, 'Racing alpha'],
  ['session-editor', '/edit-session', 'Date'],
  ['track', `${sessionPath}/track`, 'Alpha run'],
  ['trim', `${sessionPath}/trim`, 'Keep'],
  ['insights', '/insights', 'fastest'],
  ['more', '/more', 'Settings'],
  ['leaderboards', '/leaderboards', '\\d kn'],
  ['alerts', '/alerts', 'Every day'],
  ['alert-editor', '/edit-alert?alertId=demo-moderator-alert', 'Wind from'],
  ['plan-editor', `${spotPath}/add-plan`, 'gusts'],
  ['add-spot', '/add-spot?lat=36.04&lon=-5.64', 'Good for'],
  ['calculators', '/calculators', 'Sail size'],
  ['moderation', '/moderation', 'Cheap sails'],
  ['merge-spots', '/merge-spots', 'Spot to keep'],
  ['settings', '/settings', 'Apple Health'],
  ['profile', '/profile', 'Display name'],
  ['blocked-riders', '/blocked-riders', 'Nobody is blocked'],
  ['credits', '/credits', 'OpenWindMap'],
  ['delete-account', '/delete-account', 'cannot be undone'],
  ['outbox', '/outbox', 'Everything is sent'],
];

/** The screens that have an empty state, for a new user at an unused spot. */
export function getEmptyScreens(spotId) {
  return [
    ['empty-map', '/map', 'Near me'],
    ['empty-guide', `/spot/${spotId}`, 'No sessions here yet'],
    ['empty-riders', `/spot/${spotId}?tab=riders`, 'Nobody is on the water'],
    ['empty-chat', `/spot/${spotId}?tab=chat`, 'No messages yet'],
    ['empty-plans', `/spot/${spotId}?tab=plans`, 'No plans yet'],
    ['empty-leaderboard', `/spot/${spotId}?tab=leaderboard`, 'No results yet'],
    ['empty-feed', '/feed', 'Spots nearby'],
    ['empty-quiver', '/quiver', 'Add your first board'],
    ['empty-sessions', '/sessions', 'No sessions yet'],
    ['empty-insights', '/insights', 'No insights yet'],
    ['empty-alerts', '/alerts', 'No alerts yet'],
  ];
}
