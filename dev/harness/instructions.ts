import type { FileChooser, Page } from '@playwright/test';

interface StepAnswer {
  choice?: boolean;
  text?: string;
  note?: string;
}

export async function waitForStep(page: Page, stepNumber: number): Promise<void> {
  await page.getByTestId('step-number').getByText(`Step ${stepNumber}`, { exact: true }).waitFor();
}

/** Waits for step `stepNumber` in the runner, fills in `answer` and confirms it. */
export async function answerStep(
  page: Page,
  stepNumber: number,
  { choice, text, note }: StepAnswer = {},
): Promise<void> {
  await waitForStep(page, stepNumber);
  if (choice !== undefined) await page.getByTestId(choice ? 'answer-yes' : 'answer-no').click();
  if (text !== undefined) await page.getByTestId('answer-number').fill(text);
  if (note !== undefined) await page.getByTestId('answer-note').fill(note);
  await page.getByTestId('confirm-step').click();
}

/** Clicks the button with `testId` and answers the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  testId: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId(testId).click()]);
  await chooser.setFiles(file);
}
