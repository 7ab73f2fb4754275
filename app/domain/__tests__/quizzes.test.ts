import { buildQuiz } from '@/test/content';

import { getQuizStatus, gradeAnswers } from '../quizzes';

describe('gradeAnswers', () => {
  test('passes 3 of 5', () => {
    const grade = gradeAnswers(buildQuiz({}, 5).questions, [0, 0, 0, 1, 1]);

    expect(grade).toEqual({ correctCount: 3, scorePct: 60, passed: true });
  });

  test('fails 4 of 7', () => {
    const grade = gradeAnswers(buildQuiz({}, 7).questions, [0, 0, 0, 0, 1, 1, 1]);

    expect(grade).toEqual({ correctCount: 4, scorePct: 57, passed: false });
  });
});

describe('getQuizStatus', () => {
  const course = {
    status: 'active' as const,
    purchasedAt: '2027-01-05T00:00:00.000Z',
    passedQuizIds: [],
  };
  const pass = { quizId: 'routines', at: '2027-01-06T00:00:00.000Z', isQueued: true };

  test('shows a local pass without a course', () => {
    expect(getQuizStatus('routines', [pass], null)).toBe('passed');
  });

  test('ignores the pass of another quiz', () => {
    expect(getQuizStatus('naps', [pass], null)).toBe('open');
  });

  test('shows a pass that another device made for the course', () => {
    expect(getQuizStatus('routines', [], { ...course, passedQuizIds: ['routines'] })).toBe(
      'passed',
    );
  });

  test('shows a queued pass as pending during a course', () => {
    expect(getQuizStatus('routines', [pass], course)).toBe('pending');
  });

  test('hides a pass from before the purchase', () => {
    const earlierPass = { ...pass, at: '2027-01-04T00:00:00.000Z' };

    expect(getQuizStatus('routines', [earlierPass], course)).toBe('open');
  });

  test('hides a sent pass that the server did not credit', () => {
    expect(getQuizStatus('routines', [{ ...pass, isQueued: false }], course)).toBe('open');
  });

  test('shows local passes again after the course has expired', () => {
    expect(getQuizStatus('routines', [pass], { ...course, status: 'expired' })).toBe('passed');
  });
});
