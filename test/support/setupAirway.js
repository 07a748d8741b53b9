import { loadAirway } from '../../airway/model';
import airwayRecords from '../../assets/airway.json';

loadAirway(airwayRecords);
