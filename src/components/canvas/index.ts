export * from './CanvasInvitation';
export * from './ChartFabric';
export * from './dialogs/CanvasDialogs';
export * from './dialogs/CustomiseDialog';
export {NewChartDialog} from './dialogs/ShapeDialogs';
export * from './FollowedChart';
export * from './Studio';
