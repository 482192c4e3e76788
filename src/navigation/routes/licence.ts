import { ExamHistoryScreen } from '../../screens/licence/ExamHistoryScreen';
import { ExamScreen } from '../../screens/licence/ExamScreen';
import { LessonsScreen, TipsScreen } from '../../screens/licence/GuideScreens';
import { LicenceScreen } from '../../screens/licence/LicenceScreen';
import { PracticeScreen, WrongAnswersScreen } from '../../screens/licence/PracticeScreens';
import type { LicenceRoutes } from '../../types/routes/licence';
import type { RouteTable } from '../routeTable';

export const licenceRoutes: RouteTable<LicenceRoutes> = {
  Licence: { screen: LicenceScreen, path: 'licence' },
  Practice: { screen: PracticeScreen, path: 'licence/practice/:topic' },
  WrongAnswers: { screen: WrongAnswersScreen, path: 'licence/wrong-answers' },
  Exam: { screen: ExamScreen, path: 'licence/exam' },
  ExamHistory: { screen: ExamHistoryScreen, path: 'licence/results', access: 'rider' },
  Tips: { screen: TipsScreen, path: 'licence/tips' },
  Lessons: { screen: LessonsScreen, path: 'licence/lessons' },
};
