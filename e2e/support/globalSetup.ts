// The first build would otherwise count against the first test's timeout.
export { waitForBundle as default } from '../../dev/preview/waitForBundle';
