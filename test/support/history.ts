import {act, screen, within} from '@testing-library/react-native';
import {renderApp} from './renderApp';
import type {TestDependencies, TestOptions} from './testDependencies';
import {flushUpdates, openTab, typeText} from './userActions';

/** Longer than the search field's debounce. */
const SEARCH_DELAY_MS = 250;

export async function renderHistory(
  options?: TestOptions,
): Promise<TestDependencies> {
  const dependencies = await renderApp(options);
  await openTab('History');
  return dependencies;
}

export async function searchNotes(text: string): Promise<void> {
  await typeText('Search notes', text);
  await act(
    () => new Promise<void>(resolve => setTimeout(resolve, SEARCH_DELAY_MS)),
  );
  await flushUpdates();
}

function getTimelineLabels(role: 'button' | 'heading'): string[] {
  return within(screen.getByTestId('history-timeline'))
    .getAllByRole(role)
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}

/** The mounted rows, such as "Groceries, Weekly shop, −€64.20, Balance". */
export const getRowLabels = () => getTimelineLabels('button');

/** The mounted day headers, such as "Today, −€68.00". */
export const getDayLabels = () => getTimelineLabels('heading');
