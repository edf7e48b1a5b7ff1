import {usePreferences} from '@hooks/account/usePreferences';
import {useRecords} from '@hooks/data';
import {useCards, useFeedStatus} from '@hooks/library/useCards';
import {useCataloguePictures} from '@hooks/library/useCataloguePictures';
import {useLock} from '@hooks/library/useLock';
import {useNavigation} from '@react-navigation/native';
import {coursePaths, currentPath} from '@utils/learn/courses';
import {useMemo} from 'react';
import {useVideoLinks} from './useVideoLinks';
import {useWording} from './useWording';

export type Courses = ReturnType<typeof useCourses>;

export function useCourses() {
  const navigation = useNavigation();
  const courses = useCards('courses');
  const lessons = useCards('lessons');
  const progress = useRecords('lessonProgress');
  const [preferences] = usePreferences();
  const word = useWording();

  const [wordedCourses, wordedLessons] = useMemo(() => {
    const craftOf = (id: string) => courses.find(course => course.id === id)?.craft ?? 'both';
    return [
      courses.map(course => ({
        ...course,
        title: word(course.title, course.craft),
        description: word(course.description, course.craft),
      })),
      lessons.map(lesson => ({...lesson, title: word(lesson.title, craftOf(lesson.courseId))})),
    ];
  }, [courses, lessons, word]);
  const paths = coursePaths(wordedCourses, wordedLessons, progress);

  return {
    paths,
    current: currentPath(paths, preferences.craft),
    feed: useFeedStatus(),
    pictureOf: useCataloguePictures([]),
    isLocked: useLock().isLocked,
    openLesson: useVideoLinks().openLesson,
    openCourse: (courseId: string) => navigation.navigate('Course', {courseId}, {pop: true}),
    openProject: (patternId: string) => navigation.navigate('Pattern', {patternId}),
    seeAll: () => navigation.navigate('Tabs', {screen: 'Learn'}),
    back: () => navigation.goBack(),
  };
}
