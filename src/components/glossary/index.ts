export * from './GlossaryText';
export * from './StitchMark';
export * from './TermDialog';
