export {exportWebBuild as default} from '../../support/webBuild';
