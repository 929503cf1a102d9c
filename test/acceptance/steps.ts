type Name = string | RegExp;

/** Implemented by the test renderer's and by the browser's user actions. */
interface UserActions {
  pressButton(name: Name): Promise<void>;
  openTab(name: Name): Promise<void>;
  chooseOption(name: Name): Promise<void>;
  toggleCheckbox(name: Name): Promise<void>;
  typeText(name: Name, text: string): Promise<void>;
}

/** The actions of the specification's acceptance checks. Each starts on any tab. */
export function createAcceptanceSteps({
  pressButton,
  openTab,
  chooseOption,
  toggleCheckbox,
  typeText,
}: UserActions) {
  async function openEntry(quickAction: string) {
    await openTab('Hub');
    await pressButton(quickAction);
  }

  async function sendToSavings(amount: string) {
    await openEntry('To savings');
    await typeText('Amount', amount);
    await pressButton('Save');
  }

  return {
    sendToSavings,

    async completeOnboardingInEuros() {
      await pressButton('Next');
      await pressButton('Next');
      await pressButton('Currency');
      await typeText('Search', 'EUR');
      await chooseOption('EUR · Euro');
      await pressButton('Start');
    },

    async addSalary() {
      await openEntry('Income');
      await typeText('Amount', '2,000.00');
      await chooseOption('Salary');
      await pressButton('Save');
    },

    async saveForTrip() {
      await openTab('Savings');
      await pressButton('New goal');
      await typeText('Name', 'Trip');
      await typeText('Target amount', '1,000');
      await pressButton('Save');
      await sendToSavings('300');
    },

    async buyBitcoin() {
      await openEntry('Buy crypto');
      await pressButton('Add asset');
      await typeText('Symbol', 'btc');
      await typeText('Name', 'Bitcoin');
      await pressButton('Save');
      await typeText('Quantity', '0.5');
      await typeText('Unit price', '1,000');
      await typeText('Fee (optional)', '2');
      await pressButton('Save');
    },

    async oversellBitcoin() {
      await openEntry('Buy crypto');
      await chooseOption('Sell');
      await typeText('Quantity', '0.6');
      await typeText('Unit price', '1,000');
      await pressButton('Save');
    },

    async discardEntry() {
      await pressButton('Close');
      await pressButton('Discard');
    },

    async investInFund() {
      await openTab('Investments');
      await pressButton('New direction');
      await typeText('Name', 'Index fund');
      await chooseOption('Funds');
      await typeText('Purpose', 'Retire early');
      await pressButton('Save');
      await openEntry('Invest');
      await typeText('Amount', '100');
      await pressButton('Save');
    },

    async filterExpensesAndBuys() {
      await openTab('History');
      await pressButton('Filters');
      await toggleCheckbox('Expense');
      await toggleCheckbox('Buy crypto');
      await chooseOption('This month');
      await pressButton('Show results');
    },

    async raiseSalary() {
      await openTab('Hub');
      await pressButton(/^Salary, /);
      await typeText('Amount', '2,500');
      await pressButton('Save');
    },

    async openSettings() {
      await openTab('Hub');
      await pressButton('Settings');
    },

    /** Starts in Settings and ends in onboarding. */
    async eraseAllData() {
      await pressButton('Erase all data');
      await typeText('Type ERASE to confirm', 'ERASE');
      await pressButton('Erase all data');
    },

    /** Starts in onboarding. The file picker must be ready to answer. */
    async restoreBackup() {
      await pressButton('Restore from a backup');
      await pressButton('Choose file');
      await pressButton('Replace all data');
    },
  };
}
