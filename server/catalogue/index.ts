// What the back office needs in order to publish, without the rest of the server.
export {connect} from '../database/connection';
export {applyMigrations, withSchemaLock} from '../database/migrate';
export {publishCatalogue} from './publish';
export {findEdition} from './queries';
