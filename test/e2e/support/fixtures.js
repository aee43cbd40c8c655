import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage.js';

/** Adds `app`, and fails a test on a page error or on a console warning or error. */
export const test = baseTest.extend({
  language: ['en', { option: true }],

  async app({ page, language }, runTest) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await runTest(new PreviewPage(page, language));
    expect(problems.filter((text) => !text.includes('Simulated'))).toEqual([]);
  },
});
