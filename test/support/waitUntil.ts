export { waitUntil } from '../../dev/simulator/waitUntil';
