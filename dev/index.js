import { registerRootComponent } from 'expo';

import { loadAirway } from '../airway/model';
import App from '../App';
import { createDeviceDependencies } from '../deviceDependencies';
import { createInMemoryKeyValueStore } from './inMemoryKeyValueStore';
import { createSampleEntries } from './sampleEntries';

const deviceDependencies = createDeviceDependencies();

// Summarizing a sample run queries the airway's segments.
loadAirway(deviceDependencies.airwayRecords);
const sampleEntries = createSampleEntries(deviceDependencies.clock.getEpochMs());

const dependencies = {
  ...deviceDependencies,
  keyValueStore: createInMemoryKeyValueStore(new Map(sampleEntries)),
};

registerRootComponent(() => <App {...dependencies} />);
