export * from './ProjectCard';
export * from './ProjectDialogs';
