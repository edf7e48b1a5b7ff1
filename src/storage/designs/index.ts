export * from './draft';
export {copyAsChart, copyAsText, copyDesign, createDesign, keepLostDesign} from './lifecycle';
