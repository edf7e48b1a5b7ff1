export * from './GlossaryText';
export * from './TermDialog';
