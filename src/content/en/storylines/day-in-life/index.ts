import batteryCheck from './battery-check.json';
import onShift from './on-shift.json';
import oneObject from './one-object.json';
import theBigDay from './the-big-day.json';
import thePlan from './the-plan.json';
import withMe from './with-me.json';

export default [batteryCheck, onShift, oneObject, theBigDay, thePlan, withMe];
