import {CourseScreen} from '@screens/CourseScreen';
import {DownloadsScreen} from '@screens/DownloadsScreen';
import {LessonScreen} from '@screens/LessonScreen';
import {VideoScreen} from '@screens/VideoScreen';

/** On iOS a swipe from anywhere goes back, which would take the scrubber's drag. */
const options = {fullScreenGestureEnabled: false};

export const learnScreens = {
  Course: {screen: CourseScreen, linking: 'courses/:courseId'},
  Downloads: {screen: DownloadsScreen, linking: 'downloads'},
  Lesson: {screen: LessonScreen, options, linking: 'lessons/:lessonId'},
  Video: {
    screen: VideoScreen,
    options,
    linking: {path: 'videos/:videoId', parse: {stepIndex: Number, rowsDone: Number}},
  },
};
