export {createConverter, type Converter} from './converter';
export {ConversionError} from './errors';
export {openPhoto} from './photo/intake';
export type {Conversion, Pictures, Source} from './types';
export {parseAddress} from './web/download';
