const RemindersPanel = () => null;

export default RemindersPanel;
