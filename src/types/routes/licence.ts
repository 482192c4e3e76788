export type LicenceRoutes = {
  Licence: undefined;
  Practice: { topic: string };
  WrongAnswers: undefined;
  Exam: undefined;
  ExamHistory: undefined;
  Tips: undefined;
  Lessons: undefined;
};
