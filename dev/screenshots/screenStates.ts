import {CORE_STATES} from './coreStates';
import {REVIEW_STATES} from './reviewStates';
import {ZONE_STATES} from './zoneStates';

export const SCREEN_STATES = [...CORE_STATES, ...ZONE_STATES, ...REVIEW_STATES];
