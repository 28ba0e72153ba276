import { checkBundles } from './native/checkBundles';
import { checkConfiguration } from './native/checkConfiguration';

checkConfiguration();
checkBundles();
