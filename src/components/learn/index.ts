export * from './CourseCard';
export * from './LessonEnd';
export * from './LessonList';
export * from './LessonNotes';
export * from './NextLesson';
export * from './NothingToLearn';
export * from './TutorialList';
export * from './VideoNotes';
