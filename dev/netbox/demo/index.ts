import type { Dataset } from '../dataset';
import { newDraft, type Draft } from './draft';
import { addAddressSpace } from './parts/addresses';
import { followCables } from './parts/cables';
import { addProviders } from './parts/circuits';
import { addCompany } from './parts/company';
import { addCustomFields } from './parts/customFields';
import { addDeviceTypes } from './parts/devices';
import { addPictures } from './pictures';
import { withMedia } from './pictures/media';
import { publish } from './publish';
import { addShowcase } from './showcase';
import { addBranch, addPlannedBranch } from './sites/branch';
import { addDataCentre, joinDataCentres } from './sites/dataCentre';
import { BERLIN, BRANCHES, CHICAGO, OSLO } from './sites/places';

/** Two data centres of 42 devices and six branches of six: 120 devices. */
function addSites(net: Draft, copy: number) {
  const cage = addDataCentre(net, BERLIN, copy);
  const backbone = joinDataCentres(cage, addDataCentre(net, CHICAGO, copy), copy);
  BRANCHES.forEach(place => addBranch(net, place, copy));
  addPlannedBranch(net, OSLO, copy);
  return { cage, backbone };
}

/**
 * The network of a made-up retailer, with 120 devices for each step of `scale`. The seed decides
 * serials, dates, lengths and the like. Each call gives data of its own, which a test may change,
 * but within it all links to one record share one nested object: replace a link, don't edit it.
 */
export function demoNetwork({ scale = 1, seed = 1 } = {}): Dataset {
  const net = newDraft(seed);
  addCompany(net);
  addDeviceTypes(net);
  addProviders(net);
  addAddressSpace(net);

  const { cage, backbone } = addSites(net, 1);
  addShowcase(cage);
  const pictures = addPictures(cage, backbone);
  for (let copy = 2; copy <= scale; copy++) addSites(net, copy);

  addCustomFields(net);
  followCables(net);
  return withMedia(publish(net), pictures);
}
