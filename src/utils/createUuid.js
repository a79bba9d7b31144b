import {v4} from 'uuid';

/** Returns a version 4 UUID drawn from the `random` service. */
export const createUuid = random => v4({random: random.getBytes(16)});
