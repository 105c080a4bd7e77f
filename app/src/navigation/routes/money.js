export const moneyRoutes = {
  Expenses: () =>
    require('../../features/expenses/ExpensesScreen').ExpensesScreen,
  Expense: () => require('../../features/expenses/ExpenseScreen').ExpenseScreen,
};
