import {ProgressCard} from '@components/common';
import {Picture} from '@components/library';
import type {Courses} from '@hooks/learn/useCourses';
import type {CoursePath} from '@utils/learn/courses';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LockMark} from './LockMark';

export function CourseCard({path, courses}: {path: CoursePath; courses: Courses}) {
  const {t} = useTranslation();
  const {course, steps, done, next} = path;
  const progress = done / Math.max(1, steps.length);
  return (
    <ProgressCard
      caption={`${t('learn.course', {number: course.order})} · ${t(`common.craft.${course.craft}`)}`}
      title={course.title}
      figure={`${Math.round(progress * 100)}%`}
      progress={progress}
      finished={progress === 1}
      leading={
        next && (
          <View className="-ml-1">
            <Picture uri={courses.pictureOf(course.imageUrl)} className="h-16 w-16 rounded-lg" />
            {courses.isLocked(next.lesson) && <LockMark className="absolute -right-1.5 -top-1.5" />}
          </View>
        )
      }
      onPress={() => courses.openCourse(course.id)}
    />
  );
}
