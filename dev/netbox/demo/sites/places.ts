import type { Place } from '../parts/site';

export const BERLIN: Place = {
  city: 'BER',
  name: 'Berlin Data Centre',
  region: 'Berlin',
  address: 'Beispielallee 40\n12099 Berlin\nGermany',
  timeZone: 'Europe/Berlin',
  position: [52.4612, 13.4021],
};

export const CHICAGO: Place = {
  city: 'CHI',
  name: 'Chicago Data Centre',
  region: 'Illinois',
  address: '900 Example Parkway\nChicago, IL 60616\nUnited States',
  timeZone: 'America/Chicago',
  position: [41.8472, -87.6305],
};

export const BRANCHES: Place[] = [
  {
    city: 'DEN',
    name: 'Denver Store',
    region: 'Colorado',
    address: '18 Sample Street\nDenver, CO 80202\nUnited States',
    timeZone: 'America/Denver',
    position: [39.7508, -104.9966],
  },
  {
    city: 'HAM',
    name: 'Hamburg Warehouse',
    region: 'Hamburg',
    address: 'Musterkai 7\n20457 Hamburg\nGermany',
    timeZone: 'Europe/Berlin',
    position: [53.5325, 9.9841],
  },
  {
    city: 'LDS',
    name: 'Leeds Head Office',
    region: 'United Kingdom',
    address: '3 Specimen Wharf\nLeeds LS1\nUnited Kingdom',
    timeZone: 'Europe/London',
    position: [53.7932, -1.5486],
  },
  {
    city: 'LYS',
    name: 'Lyon Store',
    region: 'France',
    address: '25 rue de l’Exemple\n69002 Lyon\nFrance',
    timeZone: 'Europe/Paris',
    position: [45.7597, 4.8338],
  },
  {
    city: 'SEA',
    name: 'Seattle Office',
    region: 'Washington',
    address: '410 Example Avenue\nSeattle, WA 98109\nUnited States',
    timeZone: 'America/Los_Angeles',
    position: [47.6231, -122.3402],
  },
  {
    city: 'TOR',
    name: 'Toronto Store',
    region: 'Canada',
    address: '77 Sample Road\nToronto, ON M5V\nCanada',
    timeZone: 'America/Toronto',
    position: [43.6465, -79.3957],
  },
];

export const OSLO: Place = {
  city: 'OSL',
  name: 'Oslo Store',
  region: 'Norway',
  address: 'Eksempelgata 12\n0155 Oslo\nNorway',
  timeZone: 'Europe/Oslo',
  position: [59.9127, 10.7461],
};
