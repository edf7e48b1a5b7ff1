export * from './draft';
export {copyAsChart, copyAsText, createDesign, keepLostDesign} from './lifecycle';
