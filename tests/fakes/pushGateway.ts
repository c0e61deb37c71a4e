export { FakePushGateway } from '../../dev/FakePushGateway';
