const HealthStorePanel = () => null;

export default HealthStorePanel;
