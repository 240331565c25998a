export type { Action } from './action';
export { Appear } from './Appear/Appear';
export { AppMark } from './AppMark/AppMark';
export { Badge } from './Badge/Badge';
export { Banner } from './Banner/Banner';
export { BarButton } from './Bar/BarButton';
export { Button, ButtonRow } from './Button/Button';
export { IconButton } from './Button/IconButton';
export { Card, CardCell, Divider } from './Card/Card';
export { Heading } from './Card/Heading';
export { Chip, ChipDivider, ChipRow } from './Chip/Chip';
export { FilterRow } from './Chip/FilterRow';
export { DesignProvider } from './DesignProvider/DesignProvider';
export { EmptyState } from './EmptyState/EmptyState';
export { DateField } from './Field/DateField';
export { FieldRow } from './Field/FieldRow';
export { inputText } from './Field/inputText';
export { MoneyField } from './Field/MoneyField';
export { SelectField } from './Field/SelectField';
export { SwitchRow } from './Field/SwitchRow';
export { TextField } from './Field/TextField';
export { Icon, type IconName } from './Icon/Icon';
export { IconTile } from './Icon/IconTile';
export { LongList, type LongListRef } from './LongList/LongList';
export { Menu } from './Menu/Menu';
export { BarMenu, MoreMenu } from './Menu/MenuButtons';
export { useAsk, useConfirm, useToast } from './Notices/hooks';
export { type Option, OptionPicker } from './OptionPicker/OptionPicker';
export { PageDots, ProgressBar, Spinner } from './Progress/Progress';
export { ActionRow } from './Row/ActionRow';
export { CheckMark } from './Row/CheckMark';
export { NoteRow } from './Row/NoteRow';
export { Row } from './Row/Row';
export { listContent } from './Screen/Frame';
export {
  ModalScreen,
  PlainScreen,
  PushedScreen,
  TabScreen,
} from './Screen/Screen';
export { useCanvasSize } from './Screen/useCanvasSize';
export { useColumnWidth } from './Screen/useColumnWidth';
export { DISCARD_CHANGES } from './Screen/useDiscardGuard';
export { SearchField } from './SearchField/SearchField';
export { SegmentedControl } from './SegmentedControl/SegmentedControl';
export { TextTabs } from './SegmentedControl/TextTabs';
export { SelectionBar } from './SelectionBar/SelectionBar';
export { type Selection, useSelection } from './SelectionBar/useSelection';
export { afterSheetCloses, Sheet } from './Sheet/Sheet';
export { Stack } from './Stack/Stack';
export { SwipeRow } from './SwipeRow/SwipeRow';
export { TabBar } from './TabBar/TabBar';
export { Text } from './Text/Text';
export { ActionTile } from './Tile/ActionTile';
export { AddTile, PictureTile } from './Tile/PictureTile';
export { Stat, StatTile } from './Tile/StatTile';
export { TileGrid } from './Tile/TileGrid';
export { Choice } from './Touchable/Choice';
export { Touchable } from './Touchable/Touchable';
