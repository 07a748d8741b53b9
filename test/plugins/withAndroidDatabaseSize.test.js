import withAndroidDatabaseSize from '../../plugins/withAndroidDatabaseSize';

const RUN_COUNT = 2000;
const RUN_WITH_REPLAY_MB = 0.1;

test('the Gradle property leaves room for 2,000 runs with replays', async () => {
  const config = withAndroidDatabaseSize({ name: 'app', slug: 'app' });
  const { modResults } = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: [],
  });
  const property = modResults.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(property.value)).toBeGreaterThan(RUN_COUNT * RUN_WITH_REPLAY_MB);
});
