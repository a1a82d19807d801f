import batteryCheck from './battery-check.json';
import oneObject from './one-object.json';

export default [batteryCheck, oneObject];
