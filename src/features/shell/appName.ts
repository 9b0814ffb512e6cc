export const APP_NAME = 'Mic Planner';
